import * as Menubar from '@radix-ui/react-menubar';
import { Fragment, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { COMMANDS, type CommandName, type Menu } from '../../../hooks/commands';
import { offers } from '../../../hooks/useCommand';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Icon, Text, useSheetOpen } from '../../../ui';
import { ariaKeys, printedKeys } from './keyNames';

type ItemProps = { name: CommandName; onChoose: (run?: () => void) => void };

function Item({ name, onChoose }: ItemProps): ReactNode {
  const { t } = useWording();
  const offered = useStore(offers, (all) => all.find((each) => each.name === name));
  const offer = useSheetOpen() ? undefined : offered;
  const { words, keys } = COMMANDS[name];
  const item = {
    className: 'menu-item',
    disabled: !offer,
    textValue: t(words),
    'aria-keyshortcuts': keys && ariaKeys(keys),
    onSelect: () => onChoose(offer?.run),
  };
  const line = (
    <>
      <Text style={styles.words}>{t(words)}</Text>
      {keys && (
        <Text aria-hidden variant="caption" color="muted">
          {printedKeys(keys, t)}
        </Text>
      )}
    </>
  );

  if (offer?.checked === undefined) return <Menubar.Item {...item}>{line}</Menubar.Item>;
  return (
    <Menubar.CheckboxItem {...item} checked={offer.checked}>
      <Menubar.ItemIndicator className="menu-tick">
        <Icon name="check" size="sm" color="accent" />
      </Menubar.ItemIndicator>
      {line}
    </Menubar.CheckboxItem>
  );
}

type Props = { menu: Menu };

export function BarMenu({ menu: { name, groups } }: Props): ReactNode {
  const { t } = useWording();
  const chosen = useRef<() => void>(undefined);

  // Only once the focus is back on the menu's title, so that a sheet can borrow it from there.
  function runChosen(): void {
    if (chosen.current) queueMicrotask(chosen.current);
    chosen.current = undefined;
  }

  return (
    <Menubar.Menu value={name}>
      <Menubar.Trigger className="menu-title">
        <Text>{t(`desktop.menus.${name}`)}</Text>
      </Menubar.Trigger>
      {/* In a portal it would escape the night dimming. */}
      <Menubar.Content
        loop
        className="menu"
        collisionPadding={space.sm}
        onCloseAutoFocus={runChosen}
      >
        {groups.map((group, place) => (
          <Fragment key={place}>
            {place > 0 && <Menubar.Separator className="menu-line" />}
            {group.map((command) => (
              <Item key={command} name={command} onChoose={(run) => (chosen.current = run)} />
            ))}
          </Fragment>
        ))}
      </Menubar.Content>
    </Menubar.Menu>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1 } });

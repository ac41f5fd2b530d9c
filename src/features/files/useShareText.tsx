import { useState, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { SharedText } from '../../lib/ports';
import { MenuSheet, useToast } from '../../ui';

type TextSharing = {
  shareText: (message: SharedText) => void;
  /** To be rendered: it offers the clipboard and e-mail where the system has no share sheet. */
  choiceSheet: ReactNode;
};

export function useShareText(): TextSharing {
  const ways = useServices().share.text;
  const { t } = useWording();
  const toast = useToast();
  const [offered, setOffered] = useState<SharedText | null>(null);
  const showFailure = (): void => toast({ text: t('share.textFailed') });
  const showCopied = (): void => toast({ text: t('share.copied') });

  if ('openSheet' in ways) {
    return {
      shareText: (message) => ways.openSheet(message).catch(showFailure),
      choiceSheet: null,
    };
  }
  return {
    shareText: setOffered,
    choiceSheet: offered && (
      <MenuSheet
        title={offered.subject}
        onClose={() => setOffered(null)}
        items={[
          {
            label: t('share.copy'),
            icon: 'content-copy',
            onPress: () => ways.copy(offered).then(showCopied, showFailure),
          },
          {
            label: t('share.mail'),
            icon: 'email-outline',
            onPress: () => ways.mail(offered).catch(showFailure),
          },
        ]}
      />
    ),
  };
}

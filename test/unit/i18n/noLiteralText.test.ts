import { RuleTester } from 'eslint';

import rule from '../../../scripts/noLiteralText';

const tester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

tester.run('no-literal-text', rule, {
  valid: [
    '<Text variant="title" testID="helm-sog">{t("common.save")}</Text>',
    '<Text>{name} · {`CPA ${distance}`}</Text>',
    '<Figure label="SOG">{side === "port" ? "—" : null}</Figure>',
  ],
  invalid: [
    '<Text>Save</Text>',
    '<>{on ? "On" : t("off")}</>',
    '<Text>{`${count} legs`}</Text>',
    '<Text>{name ?? "Unnamed"}</Text>',
    '<Text>{speed + " kn"}</Text>',
    '<Field placeholder="Name" />',
    '<Button accessibilityLabel={"Close"} />',
    '<View aria-label="AIS list" />',
    '<Screen options={{ title: "Routes" }} />',
    'function Button({ label = "Done" }) {}',
  ].map((code) => ({ code, errors: [{ messageId: 'literal' }] })),
});

export type InstrumentProps = { large: boolean; onPress: () => void };

type Part = { value: string; unit: string };

/** Several figures, as of a duration, come in `parts`, each with its own unit. */
export type Reading = Part & { spoken: string; parts?: Part[] };

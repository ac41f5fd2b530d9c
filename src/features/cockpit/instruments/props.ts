export type InstrumentProps = { large: boolean; onPress: () => void };

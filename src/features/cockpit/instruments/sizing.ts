/** The cockpit cannot scroll, so its words follow the system's text size only this far. */
export const MAX_TEXT_SCALE = 1.3;

export type InstrumentProps = { large: boolean; onPress: () => void };

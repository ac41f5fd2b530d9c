// Field widths and "not available" codes are those of ITU-R M.1371.

/** Whatever is null or left out is sent as "not available". */
type Position = { lat?: number | null; lon?: number | null };
type Motion = Position & {
  sogKn?: number | null;
  cogDeg?: number | null;
  headingDeg?: number | null;
};
type Particulars = { callSign?: string; shipType?: number };

export type AisBroadcast = { mmsi: string } & (
  | ({ type: 1; navStatus?: number } & Motion)
  | ({ type: 5; name: string } & Particulars)
  | ({ type: 9; sogKn: number; cogDeg: number } & Position)
  | { type: 14; text: string }
  | ({ type: 18 } & Motion)
  | ({ type: 21; name: string; aidType?: number } & Position)
  | { type: 24; part: 'A'; name: string }
  | ({ type: 24; part: 'B' } & Particulars)
);

/** Two's complement, as a string of noughts and ones. */
function bits(value: number, width: number): string {
  return BigInt.asUintN(width, BigInt(Math.round(value)))
    .toString(2)
    .padStart(width, '0');
}

function textBits(text: string, characters = text.length): string {
  const padded = text.toUpperCase().slice(0, characters).padEnd(characters, '@');
  return [...padded].map((character) => bits(character.charCodeAt(0), 6)).join('');
}

const NO_TIMESTAMP = bits(60, 6);

function positionBits({ lat, lon }: Position): string {
  return bits(1, 1) + bits((lon ?? 181) * 600_000, 28) + bits((lat ?? 91) * 600_000, 27);
}

function motionBits(motion: Motion): string {
  const { sogKn = null, cogDeg = null, headingDeg = null } = motion;
  return [
    bits(sogKn === null ? 1023 : sogKn * 10, 10),
    positionBits(motion),
    bits(cogDeg === null ? 3600 : Math.round(cogDeg * 10) % 3600, 12),
    bits(headingDeg === null ? 511 : Math.round(headingDeg) % 360, 9),
    NO_TIMESTAMP,
  ].join('');
}

function bodyBits(message: AisBroadcast): string[] {
  switch (message.type) {
    case 1:
      return [bits(message.navStatus ?? 0, 4), bits(-128, 8), motionBits(message), bits(0, 25)];
    case 5:
      return [
        bits(0, 32),
        textBits(message.callSign ?? '', 7),
        textBits(message.name, 20),
        bits(message.shipType ?? 0, 8),
        bits(0, 184),
      ];
    case 9:
      return [
        bits(4095, 12),
        bits(message.sogKn, 10),
        positionBits(message),
        bits(message.cogDeg * 10, 12),
        NO_TIMESTAMP,
        bits(0, 34),
      ];
    case 14:
      return [bits(0, 2), textBits(message.text)];
    case 18:
      return [bits(0, 8), motionBits(message), bits(0, 29)];
    case 21:
      return [
        bits(message.aidType ?? 0, 5),
        textBits(message.name, 20),
        positionBits(message),
        bits(0, 34),
        NO_TIMESTAMP,
        bits(0, 13),
      ];
    case 24:
      return message.part === 'A'
        ? [bits(0, 2), textBits(message.name, 20)]
        : [
            bits(1, 2),
            bits(message.shipType ?? 0, 8),
            bits(0, 42),
            textBits(message.callSign ?? '', 7),
            bits(0, 36),
          ];
  }
}

/** The message in the six-bit characters that a sentence carries. */
export function aisPayload(message: AisBroadcast): { payload: string; fillBits: number } {
  const header = [bits(message.type, 6), bits(0, 2), bits(Number(message.mmsi), 30)];
  const all = [...header, ...bodyBits(message)].join('');
  const codes = Array.from({ length: Math.ceil(all.length / 6) }, (_, i) => {
    const value = parseInt(all.slice(i * 6, i * 6 + 6).padEnd(6, '0'), 2);
    return value + (value < 40 ? 48 : 56);
  });
  return { payload: String.fromCharCode(...codes), fillBits: codes.length * 6 - all.length };
}

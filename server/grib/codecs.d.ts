declare module 'seek-bzip' {
  type Input = {
    readByte(): number;
    read(target: Buffer, offset: number, length: number): number;
    eof(): boolean;
  };
  const bzip: {
    decode(input: Input, output: { writeByte(byte: number): void }, multistream: boolean): void;
  };
  export default bzip;
}

declare module '@cornerstonejs/codec-openjpeg/decodewasmjs' {
  type Decoder = {
    getEncodedBuffer(length: number): Uint8Array;
    decode(): void;
    getDecodedBuffer(): Uint8Array;
    delete(): void;
  };
  type Output = { print(line: string): void; printErr(line: string): void };
  export default function load(output: Output): Promise<{ J2KDecoder: new () => Decoder }>;
}

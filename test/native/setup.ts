// A phone has no Buffer. Where there is one, @exodus/bytes takes Expo's decoder for Node's.
delete globalThis.Buffer;

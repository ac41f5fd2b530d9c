export const serverUrl: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;

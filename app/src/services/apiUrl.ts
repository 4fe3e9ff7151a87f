export function apiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('This app was built without the address of its server (EXPO_PUBLIC_API_URL).');
  return url;
}

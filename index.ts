import { deviceServices } from './src/services/deviceServices';
import { createGoogleSignIn } from './src/services/googleSignIn';
import { startApp } from './startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const googleSignIn = createGoogleSignIn({
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

startApp({ apiUrl, services: { ...deviceServices, googleSignIn } });

import { GoogleSignin } from '@react-native-google-signin/google-signin';

export type GoogleSignIn = {
  /** Shows the account chooser. Resolves to Google's ID token, or `null` when it is dismissed. */
  requestIdToken(): Promise<string | null>;
};

export function createGoogleSignIn(clientIds: {
  webClientId: string;
  iosClientId?: string;
}): GoogleSignIn {
  return {
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId');
      // Panokeep keeps its own session. Ending Google's makes the next sign-in offer every account.
      await GoogleSignin.signOut();
      return response.data.idToken;
    },
  };
}

import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';

/** Google's native account picker. `webClientId` is the audience of the ID token. */
export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    /** Resolves to a Google ID token, or to `null` when the user cancels. */
    async requestIdToken() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      return isCancelledResponse(response) ? null : response.data.idToken;
    },

    /** Forgets the Google account, so that the next user of the phone sees the picker. */
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}

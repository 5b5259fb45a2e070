import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/services';

export function useSignIn() {
  const { api, googleSignIn } = useServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken === null) return;
      await api.sessionStore.save(await api.post('/auth/google', { body: { idToken } }));
    },
  });
}

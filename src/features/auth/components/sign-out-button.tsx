import { TextButton } from '@/components';

import { useSignOut } from '../use-sign-out';

export function SignOutButton({ label }: { label: string }) {
  const signOut = useSignOut();
  return <TextButton label={label} isLoading={signOut.isPending} onPress={signOut.mutate} />;
}

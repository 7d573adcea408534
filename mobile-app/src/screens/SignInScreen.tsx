import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { ServerStep } from '@/components/auth/ServerStep';
import { serverStore } from '@/services/server-store';

export function SignInScreen(): ReactElement {
  const hasServer = useStore(serverStore, ({ origin }) => origin !== null);
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });
  if (!hasServer) return <ServerStep />;
  if (sent) return <CodeStep email={email} onBack={() => setProgress({ email, sent: false })} />;
  return <EmailStep email={email} onSent={(address) => setProgress({ email: address, sent: true })} />;
}

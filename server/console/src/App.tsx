import {CssBaseline, ThemeProvider} from '@mui/material';
import {lazy, Suspense} from 'react';
import {useSession} from './api/sessionStore';
import {LoadingState} from './components/LoadingState';
import {SignInPage} from './signIn/SignInPage';
import {theme} from './theme';

// Sign-in is outside react-admin, so that a dealer's phone never downloads it.
const EditorConsole = lazy(() => import('./editor/EditorConsole'));
const DealerConsole = lazy(() => import('./dealer/DealerConsole'));

export function App() {
  const session = useSession();
  const Console =
    session?.user.role === 'editor' ? EditorConsole : DealerConsole;
  return (
    <ThemeProvider theme={theme}>
      <CssBaseline />
      <Suspense fallback={<LoadingState />}>
        {session ? <Console key={session.user.id} /> : <SignInPage />}
      </Suspense>
    </ThemeProvider>
  );
}

import LockIcon from '@mui/icons-material/Lock';
import {AppBar, Button, Container, Toolbar} from '@mui/material';
import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {HashRouter} from 'react-router-dom';
import {apiClient, readData} from '../api/apiClient';
import {hasErrorCode} from '../api/ApiError';
import {createQueryClient} from '../api/createQueryClient';
import {useSession} from '../api/sessionStore';
import {signOut} from '../api/signOut';
import {EmptyState} from '../components/EmptyState';
import {Logo} from '../components/Logo';
import {QueryContent} from '../components/QueryContent';
import {formatPhone} from '../format';
import {Dealership} from './Dealership';

export default function DealerConsole() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <HashRouter>
        <AppBar position="sticky" elevation={0}>
          <Toolbar sx={{justifyContent: 'space-between'}}>
            <Logo subtitle="Console" />
            <Button color="inherit" size="large" onClick={signOut}>
              Sign out
            </Button>
          </Toolbar>
        </AppBar>
        <Container
          component="main"
          maxWidth="sm"
          sx={{pt: 2, '& .MuiButton-root': {minHeight: 44}}}>
          <DealerContent />
        </Container>
      </HashRouter>
    </QueryClientProvider>
  );
}

function DealerContent() {
  const phone = useSession()?.user.phone ?? '';
  const query = useQuery({
    queryKey: ['profile'],
    queryFn: () => readData(apiClient.GET('/dealer/profile')),
  });
  if (hasErrorCode(query.error, 'FORBIDDEN')) {
    return (
      <EmptyState
        icon={<LockIcon />}
        title="This number has no access"
        message={`${formatPhone(phone)} belongs to neither an editor nor a verified dealer. Ask Pahiya’s team to add it, then sign in again.`}
        action={
          <Button variant="contained" color="secondary" onClick={signOut}>
            Use another number
          </Button>
        }
      />
    );
  }
  return (
    <QueryContent query={query}>
      {({dealers}) => <Dealership dealers={dealers} />}
    </QueryContent>
  );
}

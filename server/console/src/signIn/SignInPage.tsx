import {Card, Stack, Typography} from '@mui/material';
import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {createQueryClient} from '../api/createQueryClient';
import {Logo} from '../components/Logo';
import {colors} from '../theme';
import {CodeForm} from './CodeForm';
import {PhoneForm, type CodeDelivery} from './PhoneForm';

export function SignInPage() {
  const [queryClient] = useState(createQueryClient);
  const [delivery, setDelivery] = useState<CodeDelivery>();
  return (
    <QueryClientProvider client={queryClient}>
      <Stack
        component="main"
        spacing={3}
        sx={{
          minHeight: '100dvh',
          alignItems: 'center',
          justifyContent: 'center',
          bgcolor: colors.navy,
          p: 2.5,
        }}>
        <Logo subtitle="Console" />
        <Card sx={{width: '100%', maxWidth: 400, p: 3.5}}>
          {delivery ? (
            <CodeForm
              delivery={delivery}
              onBack={() => setDelivery(undefined)}
            />
          ) : (
            <PhoneForm onCodeSent={setDelivery} />
          )}
        </Card>
        <Typography variant="body2" sx={{color: colors.textOnNavy}}>
          For Pahiya’s editors and verified dealers
        </Typography>
      </Stack>
    </QueryClientProvider>
  );
}

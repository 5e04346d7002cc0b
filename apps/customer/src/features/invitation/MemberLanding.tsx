import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, EmptyState, Footer } from '../../ui/index.ts';
import { ReferralPromise } from '../referral/ReferralPromise.tsx';
import { useAddCode } from '../referral/use-add-code.ts';
import { useCodeTrial, useInvitation } from '../referral/use-invitation.ts';
import { Offer } from './Offer.tsx';

/** Promises nothing until the server has said that this customer can take the code. */
export function MemberLanding({ code }: { code: string }): ReactElement {
  const { navigate } = useNavigation();
  const goBack = useGoBack();
  const invitation = useInvitation(code);
  const trial = useCodeTrial(code);
  const addCode = useAddCode();
  return (
    <Page
      title="Invitation"
      gap="lg"
      footer={
        trial.data?.obstacle === null && (
          <Footer>
            {addCode.error && <Banner kind="error" message={messageOf(addCode.error)} />}
            <Button
              label="Use this code"
              busy={addCode.isPending}
              onPress={() =>
                addCode.mutate({ body: { referralCode: code } }, { onSuccess: goBack })
              }
            />
            <Button variant="link" label="Not now" onPress={goBack} />
          </Footer>
        )
      }
    >
      <QueryState query={invitation}>
        {({ inviterName }) => (
          <QueryState query={trial}>
            {({ obstacle }) =>
              obstacle ? (
                <>
                  <EmptyState
                    icon={Gift}
                    title={
                      obstacle.code === 'own_code'
                        ? 'This is your own link'
                        : 'This code cannot be added'
                    }
                    message={obstacle.message}
                    action={{ label: 'Invite a friend', onPress: () => navigate('Invite') }}
                  />
                  <ReferralPromise />
                </>
              ) : (
                <Offer inviterName={inviterName} />
              )
            }
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}

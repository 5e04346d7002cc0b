import { formatPhone, isRefusal } from '@hantar/core';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { EmptyState, IconBadge } from '../../ui/index.ts';
import { AuthPage } from './AuthPage.tsx';
import { CodeEntry } from './CodeEntry.tsx';
import { enterByPhone } from './use-sign-up.ts';
import { abandonCode, useSentCode, type SentCode } from './visitor.ts';

/** What to mend on Sign up, if the server took the code and refused a newcomer's details. */
function adviceFor(error: unknown): string | undefined {
  if (isRefusal(error, 'name_needed'))
    return 'This number has no account yet. Add your name to create one.';
  const isAboutDetails =
    isRefusal(error) && (error.field === 'birthday' || error.field === 'referralCode');
  return isAboutDetails ? error.message : undefined;
}

export function EnterCodeScreen({ navigation }: ScreenProps<'EnterCode'>): ReactElement {
  const { sent } = useSentCode();
  useEffect(() => navigation.addListener('beforeRemove', abandonCode), [navigation]);

  async function verify(pending: SentCode, code: string): Promise<void> {
    try {
      await enterByPhone({ phone: pending.phone, code }, pending.newcomer);
    } catch (error) {
      const advice = adviceFor(error);
      if (!advice) throw error;
      useSentCode.setState({ sent: { ...pending, accepted: { code, advice } } });
      navigation.popTo('SignUp');
    }
  }

  if (!sent) {
    return (
      <Page title="Enter your code">
        <EmptyState
          icon={MessageSquareText}
          title="No code is on its way"
          message="Give your mobile number, and we will text you one."
          action={{ label: 'Sign in', onPress: () => navigation.replace('SignIn') }}
        />
      </Page>
    );
  }
  return (
    <AuthPage
      emblem={<IconBadge icon={MessageSquareText} tone="red" size={56} />}
      title="Enter your code"
      subline={`${sent.wasTooSoon ? 'Use the latest text to' : 'We sent it by text to'} ${formatPhone(sent.phone)}.`}
      offlineNote="Checking the code needs a connection."
    >
      <CodeEntry
        request={sent}
        onResent={(request) => useSentCode.setState({ sent: { ...sent, ...request } })}
        check={(code) => verify(sent, code)}
        onOtherNumber={() => navigation.popTo(sent.newcomer ? 'SignUp' : 'SignIn')}
      />
    </AuthPage>
  );
}

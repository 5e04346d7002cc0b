import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useGoBack } from '../../components/use-go-back.ts';
import { useMe } from '../../services/data/account.ts';
import { continueAfterSignIn } from '../../services/session/after-sign-in.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button, Footer, Row } from '../../ui/index.ts';
import { useAddCode } from './use-add-code.ts';

export function VisitorFooter({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();

  // A customer who has not had a delivery yet can still add the code.
  function signIn(): void {
    continueAfterSignIn(`/invite/${code}`);
    navigation.navigate('SignIn');
  }

  return (
    <Footer>
      <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
      <Button variant="link" label="I have an account" onPress={signIn} />
    </Footer>
  );
}

export function VisitorLinks({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row stacks gap="sm">
      <Button
        grow
        small
        variant="soft"
        label="Check a price"
        onPress={() => navigation.navigate('Calculator')}
      />
      {Platform.OS === 'web' && (
        <Button
          grow
          small
          variant="soft"
          label="Open in the app"
          onPress={() => void Linking.openURL(`hantar://invite/${code}`)}
        />
      )}
    </Row>
  );
}

/** Only the server knows whether this customer may take another's code, and it says why not. */
export function MemberFooter({ code }: { code: string }): ReactElement {
  const goBack = useGoBack();
  const addCode = useAddCode();

  if (useMe().data?.referralCode === code) {
    return (
      <Footer>
        <Banner kind="info" message="This is your own link. Your friends will see this page." />
        <Button label="Done" onPress={goBack} />
      </Footer>
    );
  }

  return (
    <Footer>
      {addCode.error && <Banner kind="error" message={messageOf(addCode.error)} />}
      <Button
        label="Use this code"
        busy={addCode.isPending}
        onPress={() => addCode.mutate({ body: { referralCode: code } }, { onSuccess: goBack })}
      />
      <Button variant="link" label="Not now" onPress={goBack} />
    </Footer>
  );
}

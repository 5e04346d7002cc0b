import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useGoBack } from '../../components/use-go-back.ts';
import { continueAfterSignIn } from '../../services/after-sign-in.ts';
import { messageOf } from '../../services/failures.ts';
import { Banner, Button, Stack } from '../../ui/index.ts';
import { useAddCode } from './use-add-code.ts';

export function VisitorActions({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();

  // A customer who has not had a delivery yet can still add the code.
  function signIn(): void {
    continueAfterSignIn(`/invite/${code}`);
    navigation.navigate('SignIn');
  }

  return (
    <Stack gap="sm">
      <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
      <Button
        variant="outline"
        label="Check a price first"
        onPress={() => navigation.navigate('Calculator')}
      />
      <Button variant="link" label="I have an account" onPress={signIn} />
      {Platform.OS === 'web' && (
        <Button
          variant="link"
          label="Open in the app"
          onPress={() => void Linking.openURL(`hantar://invite/${code}`)}
        />
      )}
    </Stack>
  );
}

/** The server alone knows whether this customer may take the code, and says why not. */
export function MemberActions({ code }: { code: string }): ReactElement {
  const goBack = useGoBack();
  const addCode = useAddCode();
  return (
    <Stack gap="sm">
      {addCode.error && <Banner kind="error" message={messageOf(addCode.error)} />}
      <Button
        label="Use this code"
        busy={addCode.isPending}
        onPress={() => addCode.mutate({ body: { referralCode: code } }, { onSuccess: goBack })}
      />
      <Button variant="outline" label="Not now" onPress={goBack} />
    </Stack>
  );
}

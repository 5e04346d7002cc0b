import { codeIn, formatCountdown, isRefusal, PHONE_CODE, SECOND } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../services/server/clock.ts';
import { messageOf } from '../../services/server/failures.ts';
import { sizes } from '../../theme/index.ts';
import { Banner, Button, Stack, Text } from '../../ui/index.ts';
import { CodeInput } from './CodeInput.tsx';
import { DemoOutbox } from './DemoOutbox.tsx';
import { useSendCode, type CodeRequest } from './send-code.ts';

interface CodeEntryProps {
  request: CodeRequest;
  onResent: (request: CodeRequest) => void;
  onOtherNumber: () => void;
  /** Has the server check the code. What it throws is shown. */
  check: (code: string) => Promise<unknown>;
}

/** Takes the code that was texted to a number, checks it on its last digit, and offers another. */
export function CodeEntry({
  request: { phone, sentAt, wasTooSoon },
  onResent,
  onOtherNumber,
  check,
}: CodeEntryProps): ReactElement {
  const [code, setCode] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [error, setError] = useState<unknown>();
  const wait = Math.min(sentAt - useNow(SECOND), 0) + PHONE_CODE.resendAfter;
  const resend = useSendCode();

  function askAgain(): void {
    setError(undefined);
    resend.mutate(phone, {
      onError: setError,
      onSuccess(request) {
        setCode('');
        onResent(request);
      },
    });
  }

  async function submit(digits: string): Promise<void> {
    if (isChecking || digits.length < PHONE_CODE.digits) return;
    setError(undefined);
    setIsChecking(true);
    try {
      await check(digits);
    } catch (failure) {
      setError(failure);
      if (isAboutCode(failure)) setCode('');
    }
    setIsChecking(false);
  }

  function enter(digits: string): void {
    if (isChecking || digits === code) return;
    setCode(digits);
    setError(undefined);
    void submit(digits);
  }

  return (
    <Stack gap="lg">
      <CodeInput
        value={code}
        onChange={enter}
        onSubmit={() => void submit(code)}
        error={isAboutCode(error) ? messageOf(error) : undefined}
      />
      {error !== undefined && !isAboutCode(error) && (
        <Banner kind="error" message={messageOf(error)} />
      )}
      {wasTooSoon && (
        <Banner
          kind="info"
          title="No new code was sent"
          message="This number got one less than a minute before. Enter that, or ask again once the wait below is over."
        />
      )}
      {resend.isSuccess && !wasTooSoon && wait > 0 && error === undefined && (
        <Banner kind="success" message="We sent a new code. Earlier ones no longer work." />
      )}
      <DemoOutbox
        to={phone}
        note="No text is really sent."
        label="Fill in the code"
        find={codeIn}
        onFound={enter}
      />
      <Stack gap="xs">
        <Button
          label="Confirm"
          busy={isChecking}
          disabled={code.length < PHONE_CODE.digits}
          onPress={() => void submit(code)}
        />
        {wait > 0 ? (
          <Stack justify="center" style={styles.wait}>
            <Text tone="secondary" align="center" tabular>
              You can ask for a new code in {formatCountdown(wait)}
            </Text>
          </Stack>
        ) : (
          <Button
            variant="link"
            label="Send a new code"
            busy={resend.isPending}
            onPress={askAgain}
          />
        )}
        <Button variant="link" label="Use another number" onPress={onOtherNumber} />
      </Stack>
    </Stack>
  );
}

function isAboutCode(error: unknown): boolean {
  return isRefusal(error) && error.field === 'code';
}

const styles = StyleSheet.create({ wait: { minHeight: sizes.target } });

import { answerFields, api, isRefusal, newPasswordField, type Question } from '@hantar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useApiMutation } from '../../services/data/queries.ts';
import { ConnectionFailure, messageOf } from '../../services/server/failures.ts';
import { Banner, Button, Card, FormField, Segments, SwitchRow, Text } from '../../ui/index.ts';
import { refusedField } from './form-refusals.ts';
import { NEW_PASSWORD_INPUT } from './inputs.ts';

const QUESTION_NAMES: Record<Question, string> = {
  code: 'Code',
  contactPhone: 'Contact',
  cardEnding: 'Card',
};

const ANSWER_INPUTS = {
  code: { label: 'Code from the text', keyboardType: 'number-pad', autoComplete: 'one-time-code' },
  contactPhone: {
    label: 'A contact number',
    hint: 'Any that you gave for a pickup, a drop-off or a saved address.',
    keyboardType: 'phone-pad',
  },
  cardEnding: { label: 'Last four digits of a saved card', keyboardType: 'number-pad' },
} as const;

interface ResetFormProps {
  token: string;
  phoneEnding: string | null;
  /** If there are any, one must be answered. */
  questions: Question[];
  onEnd: (outcome: 'reset' | 'expired') => void;
}

export function ResetForm({ token, phoneEnding, questions, onEnd }: ResetFormProps): ReactElement {
  const [keepPhone, setKeepPhone] = useState(true);
  const [question, setQuestion] = useState(questions[0]);
  const { control, handleSubmit, setError, resetField } = useForm({
    resolver: zodResolver(
      z.object({
        answer: question ? answerFields.shape[question] : z.string(),
        password: newPasswordField,
      }),
    ),
    defaultValues: { answer: '', password: '' },
  });
  const fields = [...questions, 'password'];
  const reset = useApiMutation(api.auth.resetPassword, {
    // A reset is safe to repeat, and one whose reply is lost must not pass for a failure.
    retry: (failures, error) => failures === 0 && error instanceof ConnectionFailure,
    onSuccess: () => onEnd('reset'),
    onError(error) {
      if (isRefusal(error, 'link_expired')) onEnd('expired');
      const field = refusedField(error, fields);
      if (field)
        setError(
          field === 'password' ? field : 'answer',
          { message: error.message },
          { shouldFocus: true },
        );
    },
  });
  const submit = handleSubmit(({ answer, password }) => {
    if (reset.isPending) return;
    reset.mutate({ body: { token, password, keepPhone, ...(question && { [question]: answer }) } });
  });

  function choose(chosen: Question): void {
    setQuestion(chosen);
    resetField('answer');
  }

  return (
    <>
      {question && (
        <Card gap="md">
          <Text tone="strong">
            This email was never confirmed, so show us that the account is yours.
          </Text>
          {questions.length > 1 && (
            <Segments
              label="What to show it with"
              options={questions.map((value) => ({ value, label: QUESTION_NAMES[value] }))}
              value={question}
              onChange={choose}
            />
          )}
          {question === 'code' && <TextMeACode token={token} />}
          <FormField control={control} name="answer" {...ANSWER_INPUTS[question]} />
        </Card>
      )}
      <FormField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {phoneEnding && (
        <SwitchRow
          title={`Keep the number ending ${phoneEnding}`}
          caption="It can sign in to this account. Switch this off if it is not yours."
          value={keepPhone}
          onChange={setKeepPhone}
        />
      )}
      {reset.error && !refusedField(reset.error, fields) && (
        <Banner kind="error" message={messageOf(reset.error)} />
      )}
      <Button label="Save password" busy={reset.isPending} onPress={() => submit()} />
    </>
  );
}

function TextMeACode({ token }: { token: string }): ReactElement {
  const request = useApiMutation(api.auth.requestResetCode);
  return (
    <>
      <Button
        variant="outline"
        label="Text me a code"
        busy={request.isPending}
        onPress={() => request.mutate({ body: { token } })}
      />
      {request.isSuccess && (
        <Banner kind="success" message="We sent it to the account’s mobile number." />
      )}
      {request.error && <Banner kind="error" message={messageOf(request.error)} />}
    </>
  );
}

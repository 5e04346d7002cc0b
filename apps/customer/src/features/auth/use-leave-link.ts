import { StackActions, useNavigation } from '@react-navigation/native';
import { useSignedIn } from '../../services/session/session.ts';
import type { Action } from '../../ui/action.ts';
import { useTyped } from './visitor.ts';

const LABELS = { SignIn: 'Sign in', SignUp: 'Create an account' };

/** The way on from a mailed link: Home for a customer, and for a visitor a form with the address in. */
export function useLeaveLink(form: keyof typeof LABELS, email = ''): Action {
  const navigation = useNavigation();
  if (useSignedIn())
    return { label: 'Done', onPress: () => navigation.dispatch(StackActions.popToTop()) };
  return {
    label: LABELS[form],
    onPress() {
      useTyped.setState({ method: 'email', email });
      navigation.reset({ index: 1, routes: [{ name: 'Welcome' }, { name: form }] });
    },
  };
}

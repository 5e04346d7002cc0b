import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const SCRIPT = /^[^\s?#]+\.([jt]sx?|(js)?bundle)$/;

/** An error with no stack is given the page's address as its file. */
function isInCode({ filename = '' }: StackFrame): boolean {
  return SCRIPT.test(filename);
}

/** A line of the message can be mistaken for a function's name. The source map has the real ones. */
function positionOf({ filename, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename, lineno, colno, in_app };
}

/** The message is left out, since any error may quote what it was working on. */
function whatAndWhere({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = (stacktrace?.frames ?? []).filter(isInCode).map(positionOf);
  return {
    type: type ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Copies the fields that are known to be safe, so that whatever the SDK adds later stays out. */
export function anonymised(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    user: event.user && { id: event.user.id },
    // A device's name is often its owner's.
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(whatAndWhere) },
  };
}

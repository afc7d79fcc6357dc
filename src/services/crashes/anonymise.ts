import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
/** Expo's modules reject with codes such as ERR_LOCATION_UNAUTHORIZED. */
const ERROR_CODE = /^(ERR|E)_[A-Z_]+$/;
const BUNDLE_FILE = /([\w.-]+\.(?:js|bundle|jsbundle))(?:$|\?|\/\/&)/;
const FUNCTION_NAME = /^[\w$.<>]+$/;

const matching = (pattern: RegExp, text: unknown) =>
  typeof text === 'string' && pattern.test(text) ? text : undefined;

/** A stack begins with the message, and Sentry takes any line of it that looks like an address for a frame. */
function placeInCode(frame: StackFrame, message: string): StackFrame[] {
  const { filename = '', lineno, colno } = frame;
  const file = BUNDLE_FILE.exec(filename)?.[1];
  if (!file || lineno === undefined || colno === undefined || message.includes(filename)) return [];
  // Hermes gives an offset into its bytecode, from 0. Sentry counts columns from 1.
  const isBytecode = lineno === 1 && file.endsWith('bundle');
  return [
    {
      filename: `app:///${file}`,
      function: matching(FUNCTION_NAME, frame.function),
      lineno,
      colno: isBytecode ? colno + 1 : colno,
      in_app: true,
    },
  ];
}

function withoutMessage({ type, value = '', mechanism, stacktrace }: Exception, error: unknown): Exception {
  return {
    type: matching(ERROR_CLASS, type) ?? 'Error',
    value: matching(ERROR_CODE, (error as { code?: unknown } | null | undefined)?.code) ?? 'Message withheld',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => placeInCode(frame, value)) ?? [] },
  };
}

/**
 * Builds a new event from the few fields that cannot hold anything a user typed or a receiver measured.
 * An error's message can hold all of that, so it is never sent.
 */
export function anonymise(event: ErrorEvent, error: unknown): ErrorEvent | null {
  const exception = event.exception?.values?.at(-1);
  if (!exception) return null;
  const { event_id, timestamp, level, release, environment, contexts } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform: 'javascript',
    level,
    release,
    environment,
    contexts: { os: { name: contexts?.os?.name, version: contexts?.os?.version } },
    exception: { values: [withoutMessage(exception, error)] },
  };
}

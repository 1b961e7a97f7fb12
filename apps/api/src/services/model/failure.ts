const FAULTS = {
  unreachable: { retryable: true, message: 'Pilfer could not reach the question writer. Try again in a while.' },
  busy: { retryable: true, message: 'The question writer is busy. Try again in a few minutes.' },
  slow: { retryable: true, message: 'The question writer took too long to answer. Try again in a while.' },
  broken: { retryable: true, message: 'The question writer broke off. Try again in a while.' },
  misconfigured: {
    retryable: false,
    message: 'The question writer is not set up properly. Tell whoever runs your Pilfer server.',
  },
  refused: { retryable: false, message: 'The question writer could not take these notes. Try a shorter part of them.' },
  garbled: { retryable: false, message: 'The question writer sent nothing that Pilfer could read. Try again.' },
  full: { retryable: false, message: 'This material already has as many questions as it can hold.' },
  'nothing-kept': {
    retryable: false,
    message: 'None of the new questions passed Pilfer’s checks, so your questions stay as they were.',
  },
} as const;
export type Fault = keyof typeof FAULTS;

/** `message` is for the student and `detail` for the operator's log. `retryable` says that waiting may cure it. */
export class ModelFailure extends Error {
  override name = 'ModelFailure';
  readonly retryable: boolean;

  constructor(
    readonly fault: Fault,
    readonly detail = '',
    readonly retryAfterMs = 0,
  ) {
    super(FAULTS[fault].message);
    this.retryable = FAULTS[fault].retryable;
  }
}

export class SpeechError extends Error {
  override readonly name = 'SpeechError';
  constructor(readonly fault: 'no_voice' | 'failed') {
    super(fault);
  }
}

export interface Speech {
  /**
   * Says a text of under 4,000 characters, which is Android's limit, in an English voice. Resolves to
   * false when the signal or the system cut it short. Rejects with a `SpeechError`.
   */
  say(text: string, options: { rate: number; signal: AbortSignal }): Promise<boolean>;
}

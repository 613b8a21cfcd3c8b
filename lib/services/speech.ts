export interface Speech {
  stop(): void;
}

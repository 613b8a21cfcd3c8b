export interface FrameProps {
  url: string;
  title: string;
  onLoad(): void;
  onFail(): void;
}

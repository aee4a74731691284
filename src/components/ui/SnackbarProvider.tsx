import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const SNACKBAR_TIMEOUT_MS = 10_000;

type SnackbarContent = { message: string; onUndo?: () => void };
type SetSnackbarContent = (content: SnackbarContent | null) => void;

const ContentContext = createContext<SnackbarContent | null>(null);
const SetContentContext = createContext<SetSnackbarContent>(() => undefined);

/** Holds the content above the navigator, so that a snackbar outlives the screen that shows it. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeoutId = setTimeout(() => setContent(null), SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [content]);

  return (
    <SetContentContext value={setContent}>
      <ContentContext value={content}>{children}</ContentContext>
    </SetContentContext>
  );
}

/** Returns a function that replaces the snackbar, or hides it when given null. */
export function useShowSnackbar(): SetSnackbarContent {
  return use(SetContentContext);
}

export function useSnackbarContent(): SnackbarContent | null {
  return use(ContentContext);
}

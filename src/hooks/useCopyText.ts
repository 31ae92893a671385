import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

/** The returned function writes `text` to the clipboard and then shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { clipboard } = useServices();
  const showSnackbar = useShowSnackbar();
  return useAsyncAction('copyText', async (text: string, confirmation: string) => {
    await clipboard.writeText(text);
    showSnackbar({ text: confirmation });
  }).run;
}

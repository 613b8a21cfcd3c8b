import { router } from 'expo-router';

/** Goes back, or to the Library when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/library');
}

/** Shows a tab, closing any screens pushed over the tabs. */
export function goToTab(tab: 'library' | 'downloads' | 'notes' | 'simulations'): void {
  if (router.canDismiss()) router.dismissTo(`/${tab}`);
  else router.navigate(`/${tab}`);
}

/** Opens the Reader, at the last page read unless one is given. `find` is a phrase to mark there. */
export function openBook(bookId: string, at: { page?: number; find?: string } = {}): void {
  router.navigate({ pathname: '/reader/[bookId]', params: { bookId, ...at } });
}

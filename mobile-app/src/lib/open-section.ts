import { type Href, router } from 'expo-router';

/** Opens a main screen or a Dashboard tab, closing whatever is stacked above the main screens. */
export function openSection(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function enableKeyboardAccess(): void {
  // React Native for Web lets Space press only buttons; people expect it of these roles too.
  document.addEventListener('keydown', (event) => {
    const { key, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement)) return;
    if (!target.matches('[role=radio], [role=checkbox], [role=switch], [role=tab]')) return;
    event.preventDefault();
    target.click();
  });
}

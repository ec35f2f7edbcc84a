// Draws Home's saved figures on the launch screen, while the app's own script is still starting.
// They are used up here: only a Home that is on screen leaves them for the next launch.
{
  const saved = localStorage.getItem('launch-figures');
  localStorage.removeItem('launch-figures');

  if (saved && ['/', '/app/dashboard'].includes(location.pathname)) {
    const { name, direction, figures } = JSON.parse(saved);
    const line = (tag, textContent) => Object.assign(document.createElement(tag), { textContent });
    const splash = Object.assign(document.getElementById('splash'), { dir: direction });
    splash.replaceChildren(
      splash.firstElementChild,
      line('h1', name),
      ...figures.flatMap(([title, amount]) => [line('small', title), line('strong', amount)]),
    );
    new MutationObserver(() => splash.remove()).observe(document.getElementById('root'), {
      childList: true,
    });
  }
}

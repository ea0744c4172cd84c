// Comforts for the public pages, which work without them. It is sent as it is, to old phones too.

for (const form of document.forms) {
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) event.preventDefault();
    form.setAttribute('aria-busy', 'true');
    // On a connection that stalls, the button comes back.
    setTimeout(() => form.removeAttribute('aria-busy'), 15000);
  });
  addEventListener('pageshow', () => form.removeAttribute('aria-busy'));
}

const bar = document.getElementById('bar');
if (bar) {
  const form = bar.closest('form');
  const count = document.getElementById('count');
  let detailsInView = false;

  const showPicks = () => {
    const picks = Array.from(form.querySelectorAll('[data-from]:checked'), (box) => box.dataset);
    const overlap = picks.some((a) => picks.some((b) => a !== b && a.from < b.to && b.from < a.to));
    for (const warning of form.querySelectorAll('.overlap')) warning.hidden = !overlap;
    count.textContent =
      picks.length === 1 ? count.dataset.one : count.dataset.many.replace('#', picks.length);
    bar.hidden = picks.length === 0 || detailsInView;
  };
  form.addEventListener('change', showPicks);
  new IntersectionObserver(
    (entries) => {
      detailsInView = entries.pop().isIntersecting;
      showPicks();
    },
    { rootMargin: '0px 0px -160px' },
  ).observe(document.getElementById('details'));

  bar.querySelector('button').addEventListener('click', () => {
    document.getElementById('details').scrollIntoView();
    document.getElementById('name').focus();
  });

  const filter = document.getElementById('filter');
  if (filter) {
    filter.hidden = false;
    filter.addEventListener('change', (event) => form.classList.toggle('hide-full', event.target.checked));
  }
}

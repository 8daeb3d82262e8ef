/** An iPhone, and a small Android phone with its three buttons. */
export const PHONES = [
  { width: 390, height: 844, top: 47, bottom: 34 },
  { width: 320, height: 568, top: 24, bottom: 48 },
];

function drawBars({ top, bottom, time }) {
  document.getElementById('bars')?.remove();
  const ink = 'light-dark(#261D14, #F3EADA)';
  const bar = 'position:fixed;left:0;right:0;display:flex;align-items:center';
  document.body.insertAdjacentHTML(
    'beforeend',
    `<div id="bars" style="color-scheme:light dark;color:${ink};pointer-events:none">
      <div style="${bar};top:0;height:${top}px;justify-content:space-between;padding:0 28px">
        <span style="font:15px IBMPlexSans_600SemiBold">${time}</span>
        <span style="width:24px;height:11px;border-radius:3px;background:${ink}"></span>
      </div>
      <div style="${bar};bottom:0;height:${bottom}px;justify-content:center">
        <span style="width:134px;height:5px;border-radius:3px;background:${ink}"></span>
      </div>
    </div>`,
  );
}

/** Gives the page a phone's size and safe areas, and draws bars in them. */
export async function dressAs(page, devtools, { width, height, top, bottom }, time) {
  await page.setViewportSize({ width, height });
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
  await page.evaluate(drawBars, { top, bottom, time });
}

import type { DeviceNotifications } from '../../app/src/device/device';
import { createElement } from './system-dialog';

/** Stored, like Android's last notification response, so that it survives a restart of the app. */
const PENDING_TAP_KEY = 'device.pendingNotificationTap';
const DISPLAY_DURATION_MS = 8000;

let tapListener: (() => void) | undefined;

function deliverPendingTap(): void {
  if (!tapListener || !localStorage.getItem(PENDING_TAP_KEY)) return;
  localStorage.removeItem(PENDING_TAP_KEY);
  tapListener();
}

/** Draws a notification over the page. Set `device.denyNotifications` in localStorage to refuse. */
export const notifications: DeviceNotifications = {
  requestPermission: () => Promise.resolve(),

  showNotification({ title, body }) {
    if (localStorage.getItem('device.denyNotifications')) return Promise.resolve();
    const card = createElement(
      'button',
      { ariaLabel: `System notification: ${title}` },
      `position: fixed; inset: 64px 8px auto; z-index: 10; display: grid; padding: 12px 16px;
       border: 0; border-radius: 20px; background: #303034; color: #fff; text-align: left;
       font: 14px/20px system-ui, sans-serif`,
    );
    card.append(createElement('b', { textContent: title }), body);
    card.onclick = () => {
      card.remove();
      localStorage.setItem(PENDING_TAP_KEY, 'true');
      deliverPendingTap();
    };
    document.body.append(card);
    setTimeout(() => card.remove(), DISPLAY_DURATION_MS);
    return Promise.resolve();
  },

  subscribeToTaps(onTap) {
    tapListener = onTap;
    deliverPendingTap();
    return () => (tapListener = undefined);
  },
};

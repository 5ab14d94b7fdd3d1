// Draws the phone's permission dialog and notification banners. The schedule survives a reload.
import type {
  LocalNotification,
  LocalNotifications,
  NotificationSetup,
} from '@platform/services/localNotifications';

type Trigger = { notification: LocalNotification; timestampMs: number };

const PERMISSION_KEY = 'cornerflag.preview.notificationPermission';
const TRIGGERS_KEY = 'cornerflag.preview.notificationTriggers';
const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 12_000;
const PANEL_STYLE =
  'box-sizing:border-box;padding:12px;border:0;border-radius:20px;background:#f2f2f7;color:#111;' +
  'font:14px/19px Inter-Regular;display:flex;flex-wrap:wrap;gap:8px;box-shadow:0 8px 32px #0006;';
const BANNER_STYLE = `${PANEL_STYLE}position:fixed;z-index:10000;top:8px;left:8px;right:8px`;
const CONTENT_STYLE =
  'width:100%;padding:4px;border:0;background:none;color:inherit;font:inherit;text-align:left';
const ACTION_STYLE =
  'flex:1;height:44px;border:0;border-radius:12px;background:#fff;color:#0057d9;font:15px Inter-SemiBold';

let setup: NotificationSetup;

function createElement(
  tagName: string,
  style: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function appendButton(panel: HTMLElement, button: HTMLElement, onClick: () => void): void {
  button.onclick = () => {
    panel.remove();
    onClick();
  };
  panel.append(button);
}

function showBanner(notification: LocalNotification): void {
  const banner = Object.assign(createElement('section', BANNER_STYLE), {
    ariaLabel: 'System notification',
  });
  const title = createElement('div', 'font-family:Inter-SemiBold', notification.title);
  appendButton(banner, createElement('button', CONTENT_STYLE, title, notification.body), () =>
    setup.onOpen(notification),
  );
  if (notification.answerEventId) {
    for (const answer of ['yes', 'no'] as const) {
      appendButton(banner, createElement('button', ACTION_STYLE, setup.answerLabels[answer]), () =>
        setup.onAnswer(notification, answer),
      );
    }
  }
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

function showPermissionDialog(message: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: 'Notification permission',
  });
  dialog.style.cssText = `${PANEL_STYLE}width:280px`;
  dialog.append(createElement('div', CONTENT_STYLE, message));
  return new Promise(resolve => {
    for (const [permission, label] of Object.entries({ denied: 'Don’t Allow', granted: 'Allow' })) {
      appendButton(dialog, createElement('button', ACTION_STYLE, label), () => {
        localStorage.setItem(PERMISSION_KEY, permission);
        resolve();
      });
    }
    document.body.append(dialog);
    dialog.showModal();
  });
}

function loadTriggers(): Trigger[] {
  return JSON.parse(localStorage.getItem(TRIGGERS_KEY) ?? '[]');
}

function saveTriggers(triggers: Trigger[]): void {
  localStorage.setItem(TRIGGERS_KEY, JSON.stringify(triggers));
}

function removeTrigger(id: string): void {
  saveTriggers(loadTriggers().filter(trigger => trigger.notification.id !== id));
}

function fireDueTriggers(): void {
  for (const { notification, timestampMs } of loadTriggers()) {
    if (timestampMs <= Date.now()) {
      removeTrigger(notification.id);
      showBanner(notification);
    }
  }
}

export const browserLocalNotifications: LocalNotifications = {
  async initialize(initialSetup) {
    setup = initialSetup;
    setInterval(fireDueTriggers, POLL_INTERVAL_MS);
  },
  reportLaunchNotification: async () => {},
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === 'granted',
  requestPermission: () =>
    showPermissionDialog('“Cornerflag” would like to send you notifications.'),
  openSystemSettings: () => showPermissionDialog('Settings › Cornerflag › Notifications'),
  showNotification: async notification => showBanner(notification),
  async scheduleNotification(notification, timestampMs) {
    removeTrigger(notification.id);
    saveTriggers([...loadTriggers(), { notification, timestampMs }]);
  },
  listScheduledNotifications: async () => loadTriggers().map(trigger => trigger.notification),
  cancelScheduledNotification: async id => removeTrigger(id),
  cancelAllNotifications: async () => saveTriggers([]),
};

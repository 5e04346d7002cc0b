// The part of the service worker that shows a tab's alerts, and leads a click back to that tab.

/** An alert takes the place of those before it on its subject. Every open tab sends it. */
async function raiseAlert({ id, title, body, subject }, tabId) {
  const [earlier] = await self.registration.getNotifications({ tag: subject.link });
  if (earlier?.data.id === id) return;
  await self.registration.showNotification(title, {
    body,
    tag: subject.link,
    renotify: true,
    icon: '/icon.svg',
    data: { id, subject, tabId },
  });
}

async function withdrawAlerts() {
  for (const shown of await self.registration.getNotifications()) shown.close();
}

async function openSubject({ subject, tabId }) {
  const tab = await self.clients.get(tabId);
  if (!tab) return self.clients.openWindow(subject.link);
  tab.postMessage(subject);
  return tab.focus();
}

self.addEventListener('message', (event) => {
  const inTurn = (change) => event.waitUntil(navigator.locks.request('alerts', change));
  const { type, alert } = event.data;
  if (type === 'raise-alert') inTurn(() => raiseAlert(alert, event.source.id));
  if (type === 'withdraw-alerts') inTurn(withdrawAlerts);
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openSubject(event.notification.data));
});

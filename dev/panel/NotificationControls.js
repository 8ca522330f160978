import { formatMinuteOfDay, formatTime } from '../../src/locales/format';
import { Section } from './inputs';

/** Lists the scheduled notifications. A click does what a tap on the delivered one would do. */
export function NotificationControls({ device: { state, adapters }, applyChange }) {
  const notifications = Object.values(state.notifier.scheduledById);
  return (
    <Section title="Scheduled notifications">
      {notifications.length === 0 && <output>None</output>}
      {notifications.map(({ id, title, body, at, hour, url }) => (
        <div key={id} className="field">
          <button title={body} onClick={() => applyChange(() => url && adapters.links.emit(url))}>
            {title}
          </button>
          {at ? formatTime(at) : formatMinuteOfDay(hour * 60)}
        </div>
      ))}
    </Section>
  );
}

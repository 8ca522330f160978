import { insertRow, parseBooleans, updateRow } from '../database/rows';

export async function listRules(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM earnRule ORDER BY createdAt, rowid');
  return rows.map((row) => ({
    ...parseBooleans(row, ['enabled']),
    weekdays: JSON.parse(row.weekdays),
    skippedDates: JSON.parse(row.skippedDates),
  }));
}

export function insertRule(connection, rule) {
  const row = { id: rule.id, createdAt: rule.createdAt, ...serializeRule(rule) };
  return insertRow(connection, 'earnRule', row, 'ON CONFLICT (id) DO NOTHING');
}

export function updateRule(connection, rule) {
  return updateRow(connection, 'earnRule', serializeRule(rule), rule.id);
}

export function removeRule(connection, id) {
  return connection.runAsync('DELETE FROM earnRule WHERE id = ?', [id]);
}

function serializeRule(rule) {
  const { sourceId, sourceKind, threshold, unit, rewardCredits, enabled } = rule;
  return {
    sourceId,
    sourceKind,
    threshold,
    unit,
    rewardCredits,
    enabled,
    weekdays: JSON.stringify(rule.weekdays),
    startDate: rule.startDate,
    minStartDate: rule.minStartDate,
    skippedDates: JSON.stringify(rule.skippedDates),
  };
}

export const RULES_SCHEMA = `
  -- The goal of the rule that paid. A version 1 entry has it as English text in note instead.
  ALTER TABLE ledgerEntry ADD COLUMN ruleThreshold REAL;
  ALTER TABLE ledgerEntry ADD COLUMN ruleUnit TEXT;

  -- Set for a rule created on a date when a deleted rule had paid. No edit starts it earlier.
  ALTER TABLE earnRule ADD COLUMN minStartDate TEXT;

  -- A JSON list of the dates on which the rule never pays, because it was saved on another date
  -- while they were open.
  ALTER TABLE earnRule ADD COLUMN skippedDates TEXT NOT NULL DEFAULT '[]';
`;

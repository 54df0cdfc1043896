export const charts = {
  period: 'Period',
  ranges: { '1M': '1M', '3M': '3M', '6M': '6M', '1Y': '1Y', All: 'All' },
  rangeNames: {
    '1M': '1 month',
    '3M': '3 months',
    '6M': '6 months',
    '1Y': '1 year',
    All: 'All time',
  },
  series:
    '%{title}: from %{first} on %{startDate} to %{last} on %{endDate}. Lowest %{lowest}, highest %{highest}.',
};

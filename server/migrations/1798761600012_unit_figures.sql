-- The few parts of a standing that the dashboard sums, which are quicker to read than all of it.
ALTER TABLE units ADD figures json;
UPDATE units SET figures = json_build_object(
  'balance', standing -> 'balance', 'status', standing -> 'status',
  'expected', standing -> 'expected', 'collected', standing -> 'collected'
);
ALTER TABLE units ALTER figures SET NOT NULL;

module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'kit-depends-on-nothing-above-it',
      severity: 'error',
      from: { path: '^frontend/src/components/kit/' },
      to: { path: '^frontend/src/', pathNot: '^frontend/src/(components/kit|theme|utils)/' },
    },
    {
      name: 'screen-names-are-a-leaf',
      severity: 'error',
      from: { path: '^frontend/src/navigation/params' },
      to: { path: '^frontend/src/' },
    },
  ],
  options: {
    // A circle of types ties files together as much as a circle of values does.
    tsPreCompilationDeps: true,
    exclude: 'node_modules|/dist/|^dev/functions/lib/',
    enhancedResolveOptions: { exportsFields: ['exports'], extensions: ['.ts', '.tsx', '.js', '.json'] },
    skipAnalysisNotInRules: true,
  },
};

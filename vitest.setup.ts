import fc from 'fast-check';

// Every run tries the same cases, so a property test fails everywhere or nowhere.
fc.configureGlobal({ seed: 19650809 });

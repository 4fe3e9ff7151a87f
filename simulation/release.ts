// Redux and its add-ons run as in a released app: without their slow checks, and without logging each disk error.
Object.assign(process.env, { NODE_ENV: 'production' });

// The default build's time zone rules, from the 1800s to 2499, would add 0.6 MB of bytecode.
export { default as moment } from 'moment-timezone/builds/moment-timezone-with-data-1970-2030';

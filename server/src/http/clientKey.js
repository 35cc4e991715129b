import ipaddr from 'ipaddr.js';

/** The rate-limit key of an anonymous client: its IPv4 address or IPv6 /64 prefix. */
export const getClientKey = ({ ip }) => {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, 4).join(':');
};

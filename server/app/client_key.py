import hmac
from ipaddress import IPv6Address, IPv6Network, ip_address

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
UNKNOWN_CLIENT = "unknown"


def normalize_client_address(client_address: str) -> str:
    """Return what identifies one subscriber: an IPv4 address, or an IPv6 /64 network."""
    try:
        address = ip_address(client_address)
    except ValueError:
        # All unparsable addresses share one quota, so varying them gains nothing.
        return UNKNOWN_CLIENT
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def create_client_key(client_address: str, secret: str) -> str:
    """Return a key from which the address cannot be recovered without `secret`."""
    message = normalize_client_address(client_address)
    return hmac.new(secret.encode(), message.encode(), "sha256").hexdigest()

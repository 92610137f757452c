from ipaddress import IPv6Address

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.client_key import create_client_key, normalize_client_address

UINT64 = st.integers(min_value=0, max_value=2**64 - 1)
# Prefix 0 holds the IPv4-mapped addresses.
PREFIXES = st.integers(min_value=1, max_value=2**64 - 1)


def create_ipv6_key(prefix, interface_id):
    return create_client_key(str(IPv6Address(prefix << 64 | interface_id)), "secret")


@pytest.mark.parametrize(
    ("client_address", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:DB8:0:1:aaaa:bbbb:cccc:dddd", "2001:db8:0:1::/64"),
        ("fe80::1%eth0", "fe80::/64"),
        ("not an address", "unknown"),
    ],
)
def test_normalizes_the_address(client_address, expected):
    assert normalize_client_address(client_address) == expected


def test_the_key_depends_on_the_secret():
    assert create_client_key("203.0.113.7", "one") != create_client_key("203.0.113.7", "two")


@settings(derandomize=True, deadline=None)
@given(PREFIXES, UINT64, UINT64)
def test_addresses_in_one_ipv6_network_share_a_key(prefix, first_id, second_id):
    assert create_ipv6_key(prefix, first_id) == create_ipv6_key(prefix, second_id)


@settings(derandomize=True, deadline=None)
@given(st.sets(PREFIXES, min_size=2, max_size=2), UINT64)
def test_different_ipv6_networks_have_different_keys(prefixes, interface_id):
    assert len({create_ipv6_key(prefix, interface_id) for prefix in prefixes}) == 2

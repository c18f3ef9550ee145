import pytest

from tests.helpers import (
    create_company,
    get_inquiry,
    get_invalid_fields,
    post_inquiry,
    submit_inquiry,
)


def list_names(client, **params):
    return [company["name"] for company in client.get("/companies", params=params).json()]


def get_assigned_company_id(client, **overrides):
    return get_inquiry(client, submit_inquiry(client, **overrides))["company"]["id"]


def test_directory_returns_only_the_public_fields(client, session_factory):
    company_id = create_company(session_factory, phone="089 123456")

    assert client.get("/companies?category=plumbing").json() == [
        {
            "id": company_id,
            "name": "Isarquell Sanitär",
            "trades": ["plumbing"],
            "serviceArea": "Munich",
            "phone": "089 123456",
        }
    ]


def test_directory_filters_by_category(client, session_factory):
    create_company(session_factory, name="Funke", trades=["plumbing", "electrical"])
    create_company(session_factory, name="Dachwerk", trades=["roofing"])

    assert list_names(client, category="electrical") == ["Funke"]


def test_directory_without_category_lists_all_companies_by_name(client, session_factory):
    create_company(session_factory, name="Funke")
    create_company(session_factory, name="Dachwerk", trades=["roofing"])

    assert list_names(client) == ["Dachwerk", "Funke"]


def test_directory_omits_inactive_companies(client, session_factory):
    create_company(session_factory, is_active=False)

    assert list_names(client, category="plumbing") == []


def test_directory_rejects_an_unknown_category(client):
    assert get_invalid_fields(client.get("/companies?category=magic")) == ["category"]


@pytest.mark.parametrize("postal_code", ["80331", " 80 331 ", "D-80331", "de-80331"])
def test_matching_ignores_postal_code_formatting(client, company_id, postal_code):
    assert get_assigned_company_id(client, postalCode=postal_code) == company_id


def test_matching_prefers_the_longest_prefix(client, session_factory):
    create_company(session_factory, postal_code_prefixes=["8"])
    expected_id = create_company(session_factory, postal_code_prefixes=["10", "803"])
    create_company(session_factory, postal_code_prefixes=["80"])

    assert get_assigned_company_id(client) == expected_id


@pytest.mark.parametrize(
    "overrides", [{"is_active": False}, {"trades": ["roofing"]}, {"postal_code_prefixes": ["033"]}]
)
def test_inquiry_without_a_matching_company_is_declined(client, session_factory, overrides):
    create_company(session_factory, **overrides)

    inquiry = get_inquiry(client, submit_inquiry(client))

    assert [entry["status"] for entry in inquiry["statusHistory"]] == ["sent", "declined"]
    assert inquiry["declineReason"] == "no_matching_company"


def test_explicit_company_is_used_regardless_of_postal_code(client, company_id):
    assert get_assigned_company_id(client, companyId=company_id, postalCode="10115") == company_id


@pytest.mark.parametrize("overrides", [{"is_active": False}, {"trades": ["roofing"]}])
def test_unavailable_explicit_company_is_a_field_error(client, session_factory, overrides):
    company_id = create_company(session_factory, **overrides)

    assert get_invalid_fields(post_inquiry(client, companyId=company_id)) == ["companyId"]

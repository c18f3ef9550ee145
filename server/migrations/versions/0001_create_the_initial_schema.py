"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("de", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("trades", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("service_area", sa.Text(), nullable=False),
        sa.Column("postal_code_prefixes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("email", name=op.f("uq_companies_email")),
    )
    op.create_table(
        "crash_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("error_type", sa.Text(), nullable=False),
        sa.Column("stack_frames", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("system_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crash_reports")),
    )
    op.create_index(
        op.f("ix_crash_reports_created_at"), "crash_reports", ["created_at"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", "window_end", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("local_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("reply_token", sa.Text(), nullable=False),
        sa.Column(
            "trade_category",
            sa.Enum(
                "electrical",
                "plumbing",
                "heating",
                "roofing",
                "painting",
                "carpentry",
                "flooring",
                "glazing",
                "other",
                name="tradecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "urgency",
            sa.Enum("low", "normal", "urgent", name="urgency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("preferred_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("site_address", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("floor_label", sa.Text(), nullable=True),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "accepted",
                "scheduled",
                "done",
                "declined",
                name="inquirystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "no_matching_company",
                "declined_by_company",
                name="declinereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("company_message", sa.Text(), nullable=True),
        sa.Column("appointment", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_inquiries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inquiries")),
        sa.UniqueConstraint("device_id", "local_id", name=op.f("uq_inquiries_device_id_local_id")),
        sa.UniqueConstraint("reply_token", name=op.f("uq_inquiries_reply_token")),
    )
    op.create_index(op.f("ix_inquiries_updated_at"), "inquiries", ["updated_at"], unique=False)
    op.create_table(
        "pending_mails",
        sa.Column("inquiry_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["inquiry_id"],
            ["inquiries.id"],
            name=op.f("fk_pending_mails_inquiry_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("inquiry_id", name=op.f("pk_pending_mails")),
    )
    op.create_index(op.f("ix_pending_mails_due_at"), "pending_mails", ["due_at"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inquiry_id", sa.Uuid(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inquiry_id"], ["inquiries.id"], name=op.f("fk_photos_inquiry_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("inquiry_id", "photo_key", name=op.f("uq_photos_inquiry_id_photo_key")),
    )


def downgrade() -> None:
    op.drop_table("photos")
    op.drop_index(op.f("ix_pending_mails_due_at"), table_name="pending_mails")
    op.drop_table("pending_mails")
    op.drop_index(op.f("ix_inquiries_updated_at"), table_name="inquiries")
    op.drop_table("inquiries")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_crash_reports_created_at"), table_name="crash_reports")
    op.drop_table("crash_reports")
    op.drop_table("companies")

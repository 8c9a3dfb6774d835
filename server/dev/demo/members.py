from dataclasses import dataclass
from random import Random

MEMBER_EMAIL = "alex@example.com"
ORGANIZER_EMAIL = "priya@example.com"
TEST_LOGINS = {MEMBER_EMAIL: "a member", ORGANIZER_EMAIL: "an organizer"}


@dataclass(frozen=True)
class DemoProfile:
    email: str
    name: str
    role: str
    company: str | None
    interests: list[str]
    link_url: str | None = None


FEATURED_PROFILES = [
    DemoProfile(
        MEMBER_EMAIL,
        "Alex Moreno",
        "Founder",
        "Loop",
        ["Evals", "RAG", "Agents"],
        "example.com/alex",
    ),
    DemoProfile(
        ORGANIZER_EMAIL, "Priya Raman", "Staff engineer", "Northwind", ["RAG", "Search", "Agents"]
    ),
    DemoProfile(
        "mei@example.com",
        "Mei Lin",
        "Applied scientist",
        "Vector Labs",
        ["Evals", "RAG", "Inference"],
        "example.org/meilin",
    ),
    DemoProfile("omar@example.com", "Omar Haddad", "CTO", "Parallel", ["Agents", "Infrastructure"]),
    DemoProfile("hana@example.com", "Hana Okafor", "Founder", "Tally", ["Voice", "Product"]),
    DemoProfile(
        "jose@example.com", "José Díaz", "ML engineer", "Lumen", ["Fine-tuning", "Robotics"]
    ),
    DemoProfile(
        "sam@example.com", "Sam Whitlock", "Researcher", None, ["Interpretability", "Evals"]
    ),
    DemoProfile(
        "ana@example.com", "Ana de la Cruz", "Product engineer", "Kestrel", ["Agents", "Product"]
    ),
]

OTHER_NAMES = """
    Tom Becker, Lena Fox, Kwame Mensah, Sofia Rossi, Yuki Tanaka, Noah Feldman, Amara Nwosu,
    Lucas Moreau, Zoë Hartley, Arjun Mehta, Freya Lindqvist, Mateo Silva, Layla Karim, Ben Ashworth,
    Chloé Dubois, Daniel Kim, Ifeoma Eze, Marek Nowak, Nadia Petrova, Oscar Bright, Rina Sato,
    Tariq Aziz, Uma Krishnan, Viktor Horvat, Wen Zhao, Ximena Torres, Yusuf Demir, Zara Malik,
    Aoife Byrne, Bruno Costa, Clara Weiss, Dev Patel, Elif Kaya, Finn Gallagher, Grace Adeyemi,
    Hugo Marsh, Ines Ferreira, Jonas Berg, Keira Doyle, Leo Fontaine, Maya Goldberg, Nikhil Rao,
    Olivia Chen, Pablo Ruiz, Quinn Harper, Rosa Bianchi, Stefan Müller, Thandi Dlamini,
    Will Okoro, Isla Grant, Ravi Nair, Marta Kowalska
"""
ROLES = ["ML engineer", "Founder", "Research engineer", "Data scientist", "Platform engineer"]
COMPANIES = ["Northwind", "Vector Labs", "Parallel", "Lumen", "Kestrel", "Harbor AI", "Quill", None]
# Ordered by popularity.
INTERESTS = [
    "Agents",
    "Evals",
    "RAG",
    "Fine-tuning",
    "Voice",
    "Robotics",
    "Inference",
    "Search",
    "Product",
    "Infrastructure",
    "Interpretability",
    "Vision",
]


def list_demo_profiles(random: Random) -> list[DemoProfile]:
    profiles = list(FEATURED_PROFILES)
    weights = range(len(INTERESTS), 0, -1)
    for index, name in enumerate(OTHER_NAMES.split(",")):
        profiles.append(
            DemoProfile(
                email=f"member{index}@example.com",
                name=name.strip(),
                role=random.choice(ROLES),
                company=random.choice(COMPANIES),
                interests=list(dict.fromkeys(random.choices(INTERESTS, weights, k=3))),
            )
        )
    return profiles

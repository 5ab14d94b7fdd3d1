"""Invented names for the seeded players and teams."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CityNames:
    team_names: list[str]
    first_names: list[str]
    surnames: list[str]


# fmt: off
MONTEVIDEO = CityNames(
    team_names=[
        "Rambla Sur", "Faro Pocitos", "Atlético Cordón", "Leones del Prado", "Unión Aguada",
        "Deportivo Buceo", "Malvín Norte", "Estrella Palermo", "Sayago Juniors", "Puerto Viejo",
    ],
    first_names=[
        "Santiago", "Mateo", "Joaquín", "Facundo", "Nicolás", "Agustín", "Bruno", "Emiliano", "Tomás", "Gonzalo",
        "Lucía", "Camila", "Valentina", "Martina", "Ignacio", "Lautaro", "Sofía", "Andrés", "Julieta", "Ramiro",
    ],
    surnames=[
        "Acuña", "Barreiro", "Cabrera", "Duarte", "Echeverría", "Ferraro", "Galván", "Ibarra", "Larrosa", "Machado",
        "Novoa", "Olmedo", "Píriz", "Quiroga", "Rivero", "Sosa", "Techera", "Umpiérrez", "Viera", "Zunino",
    ],
)

LONDON = CityNames(
    team_names=["Marsh Athletic", "Clapton Rovers", "Bow United", "Leyton Lions"],
    first_names=["Sam", "Leah", "Tom", "Priya", "Idris", "Kofi", "Ana", "Marco", "Ellie", "Yusuf", "Jonas", "Nadia"],
    surnames=["Okafor", "Novak", "Reid", "Shah", "Bello", "Mensah", "Stone", "Hale", "Demir", "Berg", "Aziz"],
)
# fmt: on
